#!/bin/bash
# Xcode build phase: writes the settings of .env.example into the built Info.plist.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then source "$SRCROOT/.xcode.env.local"; fi
cd "$SRCROOT/.."

get_setting() { "$NODE_BINARY" scripts/buildSettings.mjs get "$1"; }
edit_plist() { /usr/libexec/PlistBuddy -c "$1" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"; }

if [[ "$CONFIGURATION" == *Debug* ]]; then
  # Metro and the emulators serve plain HTTP.
  edit_plist "Set :NSAppTransportSecurity:NSAllowsLocalNetworking true"
else
  "$NODE_BINARY" scripts/buildSettings.mjs check ios
fi

# The Maps SDK raises an exception on an empty key; with an invalid one it only omits the tiles.
maps_api_key="$(get_setting GOOGLE_MAPS_IOS_API_KEY)"
edit_plist "Set :GMSApiKey ${maps_api_key:-unset}"

# Google sign-in redirects to the client id with its components reversed.
client_id="$(get_setting EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID)"
client_id="${client_id:-unset}"
edit_plist "Set :CFBundleURLTypes:1:CFBundleURLSchemes:0 com.googleusercontent.apps.${client_id%%.*}"
