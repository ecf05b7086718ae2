@font-face {
    font-family: 'BarlowCondensed-Bold';
    src: url('../../assets/fonts/BarlowCondensed-Bold.ttf');
}

@font-face {
    font-family: 'BarlowCondensed-SemiBold';
    src: url('../../assets/fonts/BarlowCondensed-SemiBold.ttf');
}

@font-face {
    font-family: 'Inter-Italic';
    src: url('../../assets/fonts/Inter-Italic.ttf');
}

@font-face {
    font-family: 'Inter-Regular';
    src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
    font-family: 'Inter-SemiBold';
    src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

html,
body,
#root {
    height: 100%;
    margin: 0;
}

body {
    background: #0b0e17;
    overflow: hidden;
    overscroll-behavior: none;
    /* Stands in for the line break strategies of iOS and Android. */
    text-wrap-style: pretty;
    /* On a phone, only a Text with `selectable` can be selected. */
    user-select: none;
    -webkit-font-smoothing: antialiased;
}

#root {
    display: flex;
    flex-direction: column;
}

/* A phone's scroll indicators take no width, and its text fields have no focus ring. */
* {
    scrollbar-width: none;
}

input:focus,
textarea:focus {
    outline: none;
}

/*
 * A phone keeps the layout of a screen that is not in front, and does not draw it. In a browser, React Navigation paints every
 * inactive tab and discards the layout of a covered screen.
 */
[data-testid$='-screen'] {
    contain: strict;
    pointer-events: auto;
}

[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
}

[aria-hidden='true'] [data-testid$='-screen'] {
    content-visibility: hidden;
}
