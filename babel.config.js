// Metro applies this preset by default. Jest needs it spelled out.
module.exports = { presets: ['babel-preset-expo'] };
