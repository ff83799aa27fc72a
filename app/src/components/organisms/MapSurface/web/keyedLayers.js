/**
 * Returns a function that makes the map hold one layer for each item given. An item whose `key`
 * stays keeps its layer, and so its element and its focus.
 */
export function keyedLayers(map, { create, update }) {
  let layers = new Map();
  return (items) => {
    const next = new Map();
    for (const item of items) {
      const layer = layers.get(item.key) ?? create(item).addTo(map);
      update?.(layer, item);
      next.set(item.key, layer);
    }
    layers.forEach((layer, key) => next.has(key) || layer.remove());
    layers = next;
  };
}
