/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'VitrineWidget',
  displayName: 'Vitrine',
  bundleIdentifier: '.widget',
  // The app's minimum. The plugin's default is 18.0.
  deploymentTarget: '16.4',
  // The plugin copies the app's app group only if this key exists.
  entitlements: {},
};
