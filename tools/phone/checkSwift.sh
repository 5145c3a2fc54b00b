#!/usr/bin/env bash
# Parses every Swift file and tests those that import only Foundation. Needs swiftc on PATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

find modules/audio-io/ios -name '*.swift' -exec swiftc -frontend -parse -swift-version 5 {} +

mkdir -p .cache
swiftc -swift-version 5 -warnings-as-errors -o .cache/swift-tests \
  modules/audio-io/ios/Core/*.swift test/phone/swift/main.swift
.cache/swift-tests
