// Jest reads this file. Metro applies the same preset without it.
module.exports = { presets: ['babel-preset-expo'] };
