const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const ACTIVITY_METHODS = `
  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthRationale(intent)
    super.onNewIntent(intent)
  }

  private fun redirectHealthRationale(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("rotalift://health")
    }
  }
`;

const INSERTIONS = [
  {
    tag: 'health-rationale-methods',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: ACTIVITY_METHODS,
  },
  {
    tag: 'health-rationale-launch',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: '    redirectHealthRationale(intent)',
  },
];

/**
 * Turns Health Connect's permission-rationale intents into a link to the app's privacy text.
 * React Native passes only ACTION_VIEW intents to JavaScript.
 */
module.exports = function withHealthRationaleLink(config) {
  return withMainActivity(config, (modConfig) => {
    for (const insertion of INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });
};
