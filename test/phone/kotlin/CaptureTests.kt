import expo.modules.audioio.core.OverrunDetector
import expo.modules.audioio.core.SampleRingBuffer
import expo.modules.audioio.core.decodeFloatSamples
import java.nio.ByteBuffer
import java.nio.ByteOrder
import java.util.HexFormat
import kotlin.concurrent.thread
import kotlin.test.assertEquals

private data class Packet(val firstIndex: Int, val samples: List<Float>)

private fun createRingBuffer(capacity: Int) = SampleRingBuffer().apply { reset(capacity) }

private fun SampleRingBuffer.writeMono(vararg samples: Float) =
  writeFrames(samples, samples.size, 1)

private fun SampleRingBuffer.decodePacket(maxSampleCount: Int = 1000): Packet {
  val bytes = readPacket(maxSampleCount)
  val firstIndex = ByteBuffer.wrap(bytes).order(ByteOrder.LITTLE_ENDIAN).getDouble().toInt()
  return Packet(firstIndex, decodeFloatSamples(bytes.copyOfRange(8, bytes.size)).toList())
}

fun testSampleRingBuffer() {
  test("a packet is a little-endian Float64 index followed by Float32 samples") {
    val ringBuffer = createRingBuffer(4)
    ringBuffer.skipSamples(2)
    ringBuffer.writeMono(1f)
    assertEquals(
      "0000000000000040" + "0000803f",
      HexFormat.of().formatHex(ringBuffer.readPacket(4))
    )
  }
  test("samples keep their order across the end of the storage") {
    val ringBuffer = createRingBuffer(4)
    ringBuffer.writeMono(0f, 1f, 2f)
    assertEquals(Packet(0, listOf(0f, 1f)), ringBuffer.decodePacket(2))
    ringBuffer.writeMono(3f, 4f, 5f)
    assertEquals(Packet(2, listOf(2f, 3f, 4f, 5f)), ringBuffer.decodePacket())
  }
  test("an overflow drops the oldest samples and advances the index") {
    val ringBuffer = createRingBuffer(2)
    ringBuffer.writeMono(0f, 1f, 2f, 3f, 4f)
    assertEquals(Packet(3, listOf(3f, 4f)), ringBuffer.decodePacket())
  }
  test("no packet spans skipped samples") {
    val ringBuffer = createRingBuffer(8)
    ringBuffer.writeMono(0f)
    ringBuffer.skipSamples(10)
    ringBuffer.writeMono(11f)
    assertEquals(Packet(11, listOf(11f)), ringBuffer.decodePacket())
  }
  test("only the first channel is stored") {
    val ringBuffer = createRingBuffer(8)
    ringBuffer.writeFrames(floatArrayOf(1f, -1f, 2f, -2f), frameCount = 2, channelCount = 2)
    assertEquals(listOf(1f, 2f), ringBuffer.decodePacket().samples)
  }
  test("the reader is notified once between two reads, even empty ones") {
    val ringBuffer = createRingBuffer(8)
    assertEquals(listOf(true, false), List(2) { ringBuffer.writeMono(0f) })
    ringBuffer.readPacket(0)
    assertEquals(listOf(true, false), List(2) { ringBuffer.writeMono(0f) })
  }
  test("every sample matches its index while another thread writes") {
    val ringBuffer = createRingBuffer(500)
    val writer = thread {
      for (firstIndex in 0 until 1_000_000 step 100) {
        ringBuffer.writeMono(*FloatArray(100) { (firstIndex + it).toFloat() })
      }
    }
    do {
      val (firstIndex, samples) = ringBuffer.decodePacket(333)
      assertEquals(List(samples.size) { (firstIndex + it).toFloat() }, samples)
    } while (writer.isAlive)
  }
}

fun testOverrunDetector() {
  test("a backlog that fits into the system's buffer is no loss") {
    val detector = OverrunDetector(bufferFrameCount = 1000)
    assertEquals(listOf(0L, 0L), listOf(50_000L, 51_000L).map(detector::countLostFrames))
  }
  test("frames beyond the system's buffer are counted once") {
    val detector = OverrunDetector(bufferFrameCount = 1000)
    detector.countLostFrames(0)
    detector.addReadFrames(100)
    assertEquals(400, detector.countLostFrames(1500))
    detector.addReadFrames(100)
    assertEquals(0, detector.countLostFrames(1600))
  }
}
