/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');
const withInlineRequires = require('@odomark/frontend/plugins/withInlineRequires');

module.exports = withInlineRequires(getDefaultConfig(__dirname));
