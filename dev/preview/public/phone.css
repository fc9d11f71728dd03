/* A phone has no permanent scrollbars and no focus ring on text fields. */
[data-layout] * {
    scrollbar-width: none;
    -webkit-tap-highlight-color: transparent;
}

[data-layout] :is(input, textarea, dialog) {
    outline: none;
}

/* On a phone, a multiline field grows with its text. */
[data-layout] textarea {
    field-sizing: content;
}

/* Yoga measures a text against its parent's width, so that it wraps even in a row. CSS flexbox does not. */
:where([data-layout] [dir='auto']) {
    max-width: 100%;
}

/*
 * An iframe has no env(safe-area-inset-*). react-native-safe-area-context reads those values from the padding of a
 * hidden element, so the frame's insets are set there.
 */
[data-layout='framed-phone'] body > [style*='safe-area-inset-top'] {
    padding: 47px 0 34px !important;
}

[data-layout='framed-phone'] #blocked-app-overlay {
    padding: 47px 0 34px;
}

body:has(#blocked-app-overlay) > :not(#blocked-app-overlay) {
    visibility: hidden;
}

#blocked-app-overlay {
    box-sizing: border-box;
    width: 100%;
    max-width: none;
    height: 100%;
    max-height: none;
    padding: env(safe-area-inset-top) 0 max(8px, env(safe-area-inset-bottom));
    border: 0;
    background: var(--background);
    color: var(--textSecondary);
    font: 16px/23px Inter-Regular;

    section {
        display: flex;
        flex-direction: column;
        height: 100%;
        padding: 0 20px;
    }

    h1 {
        color: var(--textPrimary);
    }

    button {
        flex: none;
        height: 54px;
        margin-top: 4px;
        border: 0;
        border-radius: 14px;
        background: none;
        color: inherit;
        font: 16px Inter-Medium;
        cursor: pointer;

        &.primary {
            background: var(--primary);
            color: var(--onPrimary);
            font-family: Inter-SemiBold;
        }

        &:active {
            opacity: 0.8;
        }
    }
}

.shield-content {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 14px;
    min-height: 0;
    padding-bottom: 20px;
    text-align: center;
    overflow-wrap: anywhere;

    img {
        width: 100vw;
        min-height: 0;
        object-fit: cover;
        mask-image: linear-gradient(transparent, black 24%, black 72%, transparent);
    }

    h1 {
        font: min(36px, 10vw) / 40px Newsreader-Medium;
    }
}

.shield-count {
    padding: 6px 12px;
    border-radius: 15px;
    background: var(--primaryTint);
    color: var(--primary);
    font: 13px/18px Inter-Medium;

    &[data-tone='warning'] {
        background: var(--warningTint);
        color: var(--warning);
    }
}

.blocked-app {
    h1 {
        margin: 16px 0 4px;
        font: 26px/32px Inter-SemiBold;
    }

    .feed {
        flex: 1;
        overflow: hidden;
        mask-image: linear-gradient(black 75%, transparent);
    }

    .feed div {
        height: 220px;
        margin-top: 16px;
        border-radius: 16px;
        background: var(--surfaceRaised);
    }
}

.date-time-input {
    box-sizing: border-box;
    width: 100%;
    height: 54px;
    padding: 0 16px;
    border: 1px solid var(--controlOutline);
    border-radius: 14px;
    background: var(--surface);
    color: var(--textPrimary);
    font: 16px Inter-Regular;
}
