import { createHash } from 'node:crypto';
import { Pressable, TextInput, View } from 'react-native';
import { clusterPins, MAX_ZOOM } from '../../../app/src/map/clusters';
import type { Platform } from '../../../app/src/platform/platform';
import type { Launch } from './driver';

/** Stand-ins for a phone's native modules. Its network is real, and can be switched off. */
export function phoneParts(origin: string, { member, location }: Launch) {
  const stored = new Map<string, string>();
  const listeners = new Set<() => void>();
  let token = member?.token ?? null;
  let isOffline = false;

  const platform: Platform = {
    origin,
    fetch: (url, init) =>
      isOffline ? Promise.reject(new TypeError('Network request failed')) : host.fetch(url, init),
    storage: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async (key) => void stored.delete(key),
    },
    tokenStore: { get: async () => token, set: async (next) => void (token = next) },
    locator: { isAllowed: async () => Boolean(location), locate: async () => location ?? null },
    Map: ({ pins, center, onPressPin }) => (
      <View testID="map" {...{ center }}>
        {clusterPins(pins)([-180, -85, 180, 85], MAX_ZOOM).map((marker) => (
          <Pressable
            key={marker.key}
            testID="pin"
            role="button"
            aria-label={marker.label}
            onPress={() => onPressPin?.(marker.key)}
          />
        ))}
      </View>
    ),
    DatePicker: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    openLink: async () => {},
    shareLink: async () => 'shared',
    pickFile: async () => null,
    saveFile: async () => {},
    onConnectionChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  function setOffline(value: boolean) {
    isOffline = value;
    for (const listener of listeners) listener();
  }
  return { platform, stored, setOffline };
}
