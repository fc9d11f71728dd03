.wide-layout {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 4vw;
    height: 100%;
    padding: 0 24px;
    background: radial-gradient(70% 90% at 28% 40%, var(--primaryTint), transparent) var(--background);
    color: var(--textPrimary);
    font: 13px/18px Inter-Regular;
}

.phone-frame {
    position: relative;
    flex: none;
    padding: 10px;
    border-radius: 58px;
    background: #040506;
    box-shadow:
        0 0 0 2px #48525d,
        0 30px 70px #0006;

    iframe {
        display: block;
        border: 0;
        border-radius: 48px;
    }

    &::before,
    &::after {
        content: '';
        position: absolute;
        left: 50%;
        translate: -50%;
        border-radius: 16px;
        pointer-events: none;
    }

    /* The camera cutout. */
    &::before {
        top: 20px;
        width: 104px;
        height: 28px;
        background: black;
    }

    /* The home indicator. */
    &::after {
        bottom: 18px;
        width: 134px;
        height: 5px;
        background: var(--textPrimary);
    }
}

.status-bar {
    position: absolute;
    inset: 20px 44px auto;
    display: flex;
    align-items: center;
    gap: 8px;
    height: 28px;
    font: 15px Inter-SemiBold;
    pointer-events: none;

    time {
        flex: 1;
    }
}

.control-panel {
    display: flex;
    flex: 0 1 620px;
    flex-direction: column;
    gap: 16px;
    box-sizing: border-box;
    max-height: 100%;
    padding: 24px 4px;
    overflow-y: auto;

    header {
        display: flex;
        align-items: center;
        gap: 14px;
    }

    header img {
        width: 48px;
        border-radius: 12px;
    }

    h1 {
        font: 28px/30px Newsreader-Medium;
    }

    h2 {
        color: var(--textSecondary);
        font: 11px/16px Inter-SemiBold;
        letter-spacing: 0.08em;
        text-transform: uppercase;
    }

    .sections {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
        gap: 12px;
    }

    section {
        display: flex;
        flex-direction: column;
        gap: 6px;
        padding: 14px 16px;
        border: 1px solid var(--outline);
        border-radius: 16px;
        background: var(--surface);
    }

    .field {
        display: flex;
        align-items: center;
        justify-content: space-between;
        min-height: 32px;
    }

    .note {
        color: var(--textSecondary);
    }

    .button-row {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
    }

    > .button-row {
        gap: 12px;
    }

    > .button-row button {
        flex-basis: 130px;
        height: 44px;
        border-radius: 12px;
        font-family: Inter-SemiBold;
    }

    button,
    select {
        height: 32px;
        padding: 0 8px;
        border: 1px solid var(--outline);
        border-radius: 8px;
        background: var(--surfaceRaised);
        color: inherit;
        font: 13px Inter-Medium;
        white-space: nowrap;
        cursor: pointer;

        &:hover {
            border-color: var(--controlOutline);
        }
    }

    select {
        width: 160px;
    }

    button {
        flex: 1;

        &.primary {
            border-color: var(--primary);
            background: var(--primary);
            color: var(--onPrimary);
        }

        &:active {
            opacity: 0.8;
        }
    }
}
