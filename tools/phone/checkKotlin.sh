#!/usr/bin/env bash
# Lints every Kotlin file and tests those that import no SDK. Needs ktlint and kotlinc on PATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

ktlint --relative 'modules/**/*.kt' 'test/**/*.kt'

install_prefix="$(dirname "$(realpath "$(command -v kotlinc)")")/.."
test_library="$(find "$install_prefix" -name kotlin-test.jar -print -quit)"
test_jar=.cache/kotlin-tests.jar
kotlinc -Werror -language-version 2.1 -classpath "$test_library" -d "$test_jar" \
  modules/audio-io/android/src/main/java/expo/modules/audioio/core test/phone/kotlin
kotlin -classpath "$test_jar:$test_library" MainKt
