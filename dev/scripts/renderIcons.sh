#!/bin/sh
# Renders the launcher icons from assets/icon/icon.svg. Needs rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")/../.."
icon=assets/icon/icon.svg

# Usage: render_icon SIZE CORNER_RADIUS_PERCENT
render_icon() {
  sed "s/<rect /<rect rx=\"$2\" /" "$icon" | rsvg-convert --width "$1" --height "$1"
}

# Android 7 has no adaptive icons.
for entry in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  output_directory="android/app/src/main/res/mipmap-${entry%:*}"
  render_icon "${entry#*:}" 24 >"$output_directory/ic_launcher.png"
  render_icon "${entry#*:}" 50 >"$output_directory/ic_launcher_round.png"
done

# The App Store refuses an icon with an alpha channel.
render_icon 1024 0 |
  convert - -alpha off -strip PNG24:ios/Nyas/Images.xcassets/AppIcon.appiconset/icon.png
