/**
 * Runs in the page, so it uses nothing outside its own body. Returns a description of each small control, and of each text that is
 * truncated, clipped, outside the window, broken inside a word or over another text. An open sheet or dialog is inspected alone.
 *
 * @param {{minTargetSize: number, truncatableSelector: string}} options Text inside `truncatableSelector` may end in an ellipsis.
 */
export function findLayoutProblems({minTargetSize, truncatableSelector}) {
    const TOLERANCE = 1;
    const CONTROL_SELECTOR = 'a, button, input, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';
    const AXES = [
        {start: 'left', end: 'right', overflow: 'overflowX'},
        {start: 'top', end: 'bottom', overflow: 'overflowY'},
    ];
    const root = document.querySelector('[aria-modal=true]') ?? document.body;
    const windowBox = new DOMRect(0, 0, document.documentElement.clientWidth, document.documentElement.clientHeight);

    const isVisible = (element) => element.checkVisibility({visibilityProperty: true}) && !element.closest('[aria-hidden=true]');
    const listAncestors = (element) => (element ? [element, ...listAncestors(element.parentElement)] : []);
    const isScrollable = (element, axis) => ['auto', 'scroll'].includes(getComputedStyle(element)[axis.overflow]);

    function listLineBoxes(node, startOffset = 0, endOffset = node.length) {
        const range = new Range();

        range.setStart(node, startOffset);
        range.setEnd(node, endOffset);

        // A line box includes the font's ascent and descent, which are mostly empty.
        return [...range.getClientRects()].map(({x, y, width, height}) => new DOMRect(x, y + height * 0.2, width, height * 0.6));
    }

    function measureText(node) {
        const ancestors = listAncestors(node.parentElement);
        const boxesByWord = [...node.data.matchAll(/[^\s/–—-]+/g)].map((word) => listLineBoxes(node, word.index, word.index + word[0].length));
        const scroller = ancestors.find((ancestor) => AXES.some((axis) => isScrollable(ancestor, axis)));

        return {element: node.parentElement, quote: `"${node.data.slice(0, 40)}"`, ancestors, boxesByWord, boxes: boxesByWord.flat(), scroller};
    }

    /** Scrolling reveals whatever lies beyond a scroller, so only the ancestors inside it can clip. */
    function isClipped({ancestors, boxes}, axis) {
        const scrollerIndex = ancestors.findIndex((ancestor) => isScrollable(ancestor, axis));
        const innerAncestors = scrollerIndex === -1 ? ancestors : ancestors.slice(0, scrollerIndex);
        const clipBoxes = innerAncestors
            .filter((ancestor) => getComputedStyle(ancestor)[axis.overflow] !== 'visible')
            .map((ancestor) => ancestor.getBoundingClientRect());
        const limits = scrollerIndex === -1 ? [...clipBoxes, windowBox] : clipBoxes;

        return limits.some((limit) => boxes.some((box) => box[axis.start] < limit[axis.start] - TOLERANCE || box[axis.end] > limit[axis.end] + TOLERANCE));
    }

    function isTruncated({element, boxes}) {
        const {textOverflow, webkitLineClamp} = getComputedStyle(element);
        const {right, bottom} = element.getBoundingClientRect();

        return (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') && boxes.some((box) => box.right > right + 0.1 || box.top > bottom);
    }

    function areOverlapping(box, otherBox) {
        return AXES.every(({start, end}) => Math.min(box[end], otherBox[end]) - Math.max(box[start], otherBox[start]) > TOLERANCE);
    }

    function describeTextProblems(text, index, texts) {
        if (isTruncated(text)) {
            return text.element.closest(truncatableSelector) ? [] : [`${text.quote} is truncated`];
        }

        const overlappedText = texts
            .slice(index + 1)
            .find(
                (other) =>
                    other.scroller === text.scroller &&
                    other.boxes.some((box) => text.boxes.some((ownBox) => areOverlapping(box, ownBox))) &&
                    !isTruncated(other),
            );

        return [
            AXES.some((axis) => isClipped(text, axis)) && `${text.quote} is clipped or outside the window`,
            text.boxesByWord.some((boxes) => boxes.some((box) => box.top >= boxes[0].bottom)) && `${text.quote} breaks inside a word`,
            overlappedText && `${text.quote} overlaps ${overlappedText.quote}`,
        ].filter(Boolean);
    }

    /** A link inside a sentence is exempt, as in WCAG 2.5.5. */
    function describeControlProblems(control) {
        const {width, height} = control.getBoundingClientRect();
        const isSmall = Math.round(Math.min(width, height)) < minTargetSize && getComputedStyle(control).display !== 'inline';

        return isSmall ? [`The control "${control.ariaLabel ?? control.textContent}" measures ${Math.round(width)}×${Math.round(height)}`] : [];
    }

    const elements = [...root.querySelectorAll('*')].filter(isVisible);
    const textNodes = elements.flatMap((element) => [...element.childNodes]).filter((node) => node.nodeType === Node.TEXT_NODE);
    const controls = elements.filter((element) => element.matches(CONTROL_SELECTOR));

    return [...new Set([...controls.flatMap(describeControlProblems), ...textNodes.map(measureText).flatMap(describeTextProblems)])];
}
