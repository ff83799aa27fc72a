import { Asset } from 'expo-asset';

export async function readAsset(module) {
  const response = await fetch(Asset.fromModule(module).uri);
  return new Uint8Array(await response.arrayBuffer());
}
