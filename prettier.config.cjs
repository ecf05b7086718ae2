module.exports = {
    bracketSameLine: true,
    bracketSpacing: false,
    printWidth: 160,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'all',
    overrides: [{files: ['*.md', '*.yaml'], options: {tabWidth: 2}}],
};
