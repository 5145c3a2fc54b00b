import type { SkPicture } from '@shopify/react-native-skia';

interface Layer {
  dependencies: readonly unknown[];
  picture: SkPicture;
  isUsed: boolean;
}

/** Recorded parts of one view's drawing. Its owner replaces it when the size, theme or locale changes. */
export class LayerCache {
  private readonly layers = new Map<string, Layer>();

  /** Calls `record` unless `dependencies` are identical to those of the previous frame. */
  getPicture(name: string, dependencies: readonly unknown[], record: () => SkPicture): SkPicture {
    const layer = this.layers.get(name);
    if (layer?.dependencies.every((value, index) => value === dependencies[index])) {
      layer.isUsed = true;
      return layer.picture;
    }
    const picture = record();
    layer?.picture.dispose();
    this.layers.set(name, { dependencies, picture, isUsed: true });
    return picture;
  }

  /** Disposes the layers that were not requested since the previous call. */
  disposeUnusedLayers(): void {
    for (const [name, layer] of this.layers) {
      if (!layer.isUsed) {
        layer.picture.dispose();
        this.layers.delete(name);
      }
      layer.isUsed = false;
    }
  }

  dispose(): void {
    for (const layer of this.layers.values()) layer.picture.dispose();
    this.layers.clear();
  }
}
