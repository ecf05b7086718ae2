.page {
    --background: #0b0e17;
    --surface: #151a28;
    --surface-raised: #1f2638;
    --border: #283044;
    --text-primary: #eef1f8;
    --text-secondary: #97a1b8;
    --accent: #f5b942;
    --on-accent: #1a1203;
    --negative: #ff7583;

    align-items: safe center;
    background: radial-gradient(ellipse 70% 80% at 40% 35%, #1d2540, #080a11);
    color: var(--text-secondary);
    display: flex;
    flex: 1;
    font: 13px/1.45 Inter-Regular;
    gap: clamp(16px, 4vw, 64px);
    justify-content: safe center;
    overflow: auto;
    padding: 16px;
    scrollbar-width: thin;
}

.phone {
    --scale: 1;

    background: var(--background);
    border: 10px solid #020306;
    border-radius: 34px;
    box-shadow:
        0 0 0 1.5px #39425c,
        0 32px 80px #000a;
    flex: none;
    height: 844px;
    margin: calc((var(--scale) - 1) * 432px) calc((var(--scale) - 1) * 205px);
    overflow: hidden;
    scale: var(--scale);
    width: 390px;
}

/* A short window shows the whole frame at a smaller scale. The app's viewport remains 390 × 844. */
@media (max-height: 879px) {
    .phone {
        --scale: 0.9;
    }
}

@media (max-height: 799px) {
    .phone {
        --scale: 0.8;
    }
}

@media (max-height: 709px) {
    .phone {
        --scale: 0.7;
    }
}

.phone iframe {
    border: 0;
    display: block;
    height: 100%;
    width: 100%;
}

.panel {
    display: grid;
    flex: 0 1 344px;
    gap: 20px;
}

.panel :is(h1, h2, p) {
    margin: 0;
    overflow-wrap: anywhere;
}

.panel h1 {
    color: var(--text-primary);
    font: 38px/1.25 BarlowCondensed-Bold;
    text-transform: uppercase;
}

.panel-label {
    font: 11px/16px Inter-SemiBold;
    letter-spacing: 0.9px;
    text-transform: uppercase;
}

.panel > header .panel-label {
    color: var(--accent);
}

.panel-card {
    background: var(--surface);
    border: 1px solid var(--border);
    border-radius: 14px;
}

.panel-section {
    display: grid;
    font-size: 12px;
    gap: 8px;
    padding: 16px;
}

.panel-section + .panel-section {
    border-top: 1px solid var(--border);
}

.panel-section header {
    display: flex;
    justify-content: space-between;
}

.panel-section [role='alert'] {
    color: var(--negative);
}
