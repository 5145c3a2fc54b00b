import expo.modules.audioio.core.PcmConverter
import expo.modules.audioio.core.YuvConverter
import expo.modules.audioio.core.YuvPlane
import java.nio.ByteBuffer
import kotlin.math.PI
import kotlin.math.log10
import kotlin.math.sin
import kotlin.test.assertEquals
import kotlin.test.assertTrue

private fun createSine(frequencyHz: Int, sampleRateHz: Int) =
  FloatArray(sampleRateHz) { (0.5 * sin(2 * PI * frequencyHz * it / sampleRateHz)).toFloat() }

private fun measureGainDb(frequencyHz: Int, sampleRateHz: Int): Double {
  val output = PcmConverter(sampleRateHz).convertSamples(createSine(frequencyHz, sampleRateHz))
  val settledSamples = output.drop(output.size / 2).map { it / 32767.0 }
  return 10 * log10(settledSamples.map { it * it }.average() / 0.125)
}

fun testPcmConverter() {
  test("every capture rate maps to a rate that AAC encoders accept") {
    val inputRatesHz = listOf(16_000, 44_100, 48_000, 88_200, 96_000, 176_400, 192_000)
    val expectedRatesHz = listOf(16_000, 44_100, 48_000, 44_100, 48_000, 44_100, 48_000)
    assertEquals(expectedRatesHz, inputRatesHz.map { PcmConverter(it).outputRateHz })
  }
  test("samples beyond full scale saturate, and NaN becomes silence") {
    val output = PcmConverter(48_000).convertSamples(floatArrayOf(2f, -2f, Float.NaN))
    assertEquals(listOf<Short>(32767, -32767, 0), output.toList())
  }
  for (sampleRateHz in listOf(44_100, 96_000, 192_000)) {
    test("16 kHz keeps its level at $sampleRateHz Hz") {
      assertEquals(0.0, measureGainDb(16_000, sampleRateHz), 0.05)
    }
  }
  test("30 kHz at 96 kHz is attenuated by 60 dB instead of aliasing") {
    assertTrue(measureGainDb(30_000, 96_000) < -60)
  }
  test("decimation does not depend on the block size") {
    val samples = createSine(1000, 96_000)
    val converter = PcmConverter(96_000)
    val blocks = samples.toList().chunked(333).map { converter.convertSamples(it.toFloatArray()) }
    val expectedSamples = PcmConverter(96_000).convertSamples(samples).toList()
    assertEquals(expectedSamples, blocks.flatMap { it.toList() })
  }
}

private const val RED = 0xFF0000
private const val GREEN = 0x00FF00
private const val BLUE = 0x0000FF
private const val WHITE = 0xFFFFFF
private const val BLACK = 0x000000

/** Y, Cb and Cr of the 100% colour bars in 8-bit BT.709. */
private val COLOR_BARS = mapOf(
  RED to listOf(63, 102, 240),
  GREEN to listOf(173, 42, 26),
  BLUE to listOf(32, 240, 118),
  WHITE to listOf(235, 128, 128),
  BLACK to listOf(16, 128, 128)
)

private fun encodeRgba(colors: List<Int>): ByteArray {
  val buffer = ByteBuffer.allocate(4 * colors.size)
  for (color in colors) buffer.putInt((color shl 8) or 0xFF)
  return buffer.array()
}

private fun ByteArray.toUnsignedList() = map { it.toInt() and 0xFF }

/** The first luma value and the chroma values of a 2 × 2 image. */
private fun convertPixelBlock(colors: List<Int>): List<Int> {
  val planes = List(3) { YuvPlane(ByteBuffer.allocate(4), rowStride = 2, pixelStride = 1) }
  YuvConverter(2, 2).convertFrame(encodeRgba(colors), planes[0], planes[1], planes[2])
  return planes.map { it.buffer.array().toUnsignedList().first() }
}

fun testYuvConverter() {
  for ((color, expectedValues) in COLOR_BARS) {
    test("colour ${color.toString(16)} converts to its BT.709 values") {
      assertEquals(expectedValues, convertPixelBlock(List(4) { color }))
    }
  }
  test("chroma is the mean of four pixels") {
    assertEquals(listOf(128, 128), convertPixelBlock(listOf(BLACK, RED, GREEN, BLUE)).drop(1))
  }
  test("padded rows and interleaved chroma planes are respected") {
    val topRow = listOf(RED, RED, BLUE, BLUE)
    val bottomRow = listOf(GREEN, GREEN, WHITE, WHITE)
    // As in an android.media.Image, the last row has no padding.
    val luma = ByteArray(19)
    val chroma = ByteArray(9)
    YuvConverter(4, 4).convertFrame(
      encodeRgba(topRow + topRow + bottomRow + bottomRow),
      YuvPlane(ByteBuffer.wrap(luma), rowStride = 5, pixelStride = 1),
      YuvPlane(ByteBuffer.wrap(chroma, 0, 8).slice(), rowStride = 5, pixelStride = 2),
      YuvPlane(ByteBuffer.wrap(chroma, 1, 8).slice(), rowStride = 5, pixelStride = 2)
    )
    assertEquals(listOf(63, 63, 32, 32, 0, 173, 173, 235, 235), luma.toUnsignedList().slice(5..13))
    assertEquals(listOf(102, 240, 240, 118, 0, 42, 26, 128, 128), chroma.toUnsignedList())
  }
}
