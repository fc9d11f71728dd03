@font-face {
    font-family: Inter-Regular;
    src: url('/Inter-Regular.ttf');
}

@font-face {
    font-family: Inter-Medium;
    src: url('/Inter-Medium.ttf');
}

@font-face {
    font-family: Inter-SemiBold;
    src: url('/Inter-SemiBold.ttf');
}

@font-face {
    font-family: Newsreader-Regular;
    src: url('/Newsreader-Regular.ttf');
}

@font-face {
    font-family: Newsreader-Medium;
    src: url('/Newsreader-Medium.ttf');
}

@font-face {
    font-family: Newsreader-Italic;
    src: url('/Newsreader-Italic.ttf');
}

html {
    color-scheme: light dark;
    background: light-dark(#f4f6f7, #0b0e11);
    -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
    flex-direction: column;
}

h1,
h2,
p {
    margin: 0;
}

#startup-message {
    text-align: center;
    padding: 64px 20px;
    font: 16px/23px Inter-Regular;
}
