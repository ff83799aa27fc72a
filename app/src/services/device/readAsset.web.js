import { Asset } from 'expo-asset';

export async function readAsset(module) {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`The asset gave ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
