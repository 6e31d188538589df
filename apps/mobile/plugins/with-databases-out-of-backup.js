const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// expo-sqlite keeps its files in Documents/SQLite, which iOS backs up unless the folder is marked.
const MARK_FOLDER = `    var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var keptOut = URLResourceValues()
    keptOut.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(keptOut)

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents))
      throw new Error('The app delegate has no launch method in which to exclude the journal from backups.');
    if (!contents.includes(MARK_FOLDER))
      mod.modResults.contents = contents.replace(LAUNCH, (head) => head + MARK_FOLDER);
    return mod;
  });
