#!/bin/bash
# An Xcode build phase: writes the version in package.json to the built app's Info.plist.
set -e

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

app_version=$("$NODE_BINARY" --print 'require(process.argv[1]).version' "$SRCROOT/../package.json")

for version_key in CFBundleShortVersionString CFBundleVersion; do
  plutil -replace "$version_key" -string "$app_version" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
done
