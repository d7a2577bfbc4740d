// Lets Node load the features' mutations, whose imports reach these native modules.
import { randomUUID } from 'node:crypto';
import { Module } from 'node:module';

const EXPORTS_BY_MODULE = {
  'expo-crypto': { randomUUID },
  'expo-localization': { getCalendars: () => [{}], getLocales: () => [{ languageTag: 'en-US' }] },
};

for (const [name, exports] of Object.entries(EXPORTS_BY_MODULE)) {
  const filename = require.resolve(name);
  require.cache[filename] = Object.assign(new Module(filename), {
    filename,
    exports,
    loaded: true,
  });
}
