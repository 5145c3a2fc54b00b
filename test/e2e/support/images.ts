/** Decodes PNG or JPEG bytes in the page. The result has `getPixel(x, y)` → [red, green, blue]. */
export async function decodeImage(page, bytes) {
  const { width, height, base64 } = await page.evaluate(async (encoded) => {
    const data = Uint8Array.from(atob(encoded), (character) => character.charCodeAt(0));
    const image = await createImageBitmap(new Blob([data]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const reader = new FileReader();
    reader.readAsDataURL(new Blob([context.getImageData(0, 0, image.width, image.height).data]));
    await new Promise((resolve) => (reader.onload = resolve));
    return { width: image.width, height: image.height, base64: reader.result.split(',')[1] };
  }, bytes.toString('base64'));
  const pixels = Buffer.from(base64, 'base64');
  const getPixel = (x, y) =>
    [0, 1, 2].map((channel) => pixels[4 * (Math.floor(y) * width + Math.floor(x)) + channel]);
  return { width, height, getPixel };
}
