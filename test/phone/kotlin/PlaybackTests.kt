import expo.modules.audioio.core.LoopRenderer
import kotlin.test.assertEquals

private const val LEFT = 0
private const val RIGHT = 1

private fun LoopRenderer.renderChannel(channelIndex: Int, frameCount: Int): List<Float> {
  val output = FloatArray(2 * frameCount)
  renderFrames(output)
  return List(frameCount) { output[2 * it + channelIndex] }
}

/** Its output equals the gain, and a ramp of 1 s takes four frames. */
private fun createConstantRenderer() = LoopRenderer(floatArrayOf(1f), sampleRateHz = 4)

fun testLoopRenderer() {
  test("a loop starts at zero gain") {
    assertEquals(listOf(0f, 0f), createConstantRenderer().renderChannel(LEFT, 2))
  }
  test("a loop continues across its end and across blocks") {
    val renderer = LoopRenderer(floatArrayOf(1f, 2f, 3f), sampleRateHz = 48_000)
    renderer.rampGains(1.0, 1.0, rampSeconds = 0.0)
    val samples = renderer.renderChannel(LEFT, 4) + renderer.renderChannel(LEFT, 3)
    assertEquals(listOf(1f, 2f, 3f, 1f, 2f, 3f, 1f), samples)
  }
  test("a ramp is linear and stays at its target") {
    val renderer = createConstantRenderer()
    renderer.rampGains(1.0, 0.0, rampSeconds = 1.0)
    assertEquals(listOf(0.25f, 0.5f, 0.75f, 1f, 1f), renderer.renderChannel(LEFT, 5))
  }
  test("a new ramp starts from the current gain") {
    val renderer = createConstantRenderer()
    renderer.rampGains(1.0, 1.0, rampSeconds = 1.0)
    renderer.renderChannel(LEFT, 2)
    renderer.rampGains(0.0, 0.0, rampSeconds = 0.5)
    assertEquals(listOf(0.25f, 0f, 0f), renderer.renderChannel(LEFT, 3))
  }
  test("a negative right gain inverts the right channel") {
    val renderer = createConstantRenderer()
    renderer.rampGains(1.0, -0.5, rampSeconds = 0.5)
    assertEquals(listOf(-0.25f, -0.5f), renderer.renderChannel(RIGHT, 2))
  }
}
