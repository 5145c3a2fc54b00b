import kotlin.system.exitProcess

private var passedCount = 0
private var failedCount = 0

fun test(name: String, body: () -> Unit) {
  try {
    body()
    passedCount++
  } catch (error: Throwable) {
    failedCount++
    println("FAILED $name: $error")
  }
}

fun main() {
  testSampleRingBuffer()
  testOverrunDetector()
  testLoopRenderer()
  testPcmConverter()
  testYuvConverter()
  println("Kotlin: $passedCount passed, $failedCount failed")
  if (failedCount > 0) exitProcess(1)
}
