// Defines the page's message API, and reports link clicks in place of following them.
const BRIDGE_SCRIPT = `<script>
    window.ReactNativeWebView = {postMessage: (data) => parent.postMessage({type: 'message', data: String(data)}, '*')};

    addEventListener('click', (event) => {
        const link = event.target.closest('a[href]');

        if (link) {
            event.preventDefault();
            parent.postMessage({type: 'linkClick', url: link.href}, '*');
        }
    });
</script>`;

// A policy in a meta element applies only to what follows it, so the bridge still runs.
const NO_SCRIPT_POLICY = `<meta http-equiv="Content-Security-Policy" content="script-src 'none'">`;

/** Returns `html` behind a prefix that the HTML parser merges into the page's own head. */
export function buildFrameDocument({html, javaScriptEnabled}) {
    return `<!doctype html>${BRIDGE_SCRIPT}${javaScriptEnabled ? '' : NO_SCRIPT_POLICY}${html}`;
}
