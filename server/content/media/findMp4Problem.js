// An MP4 file is a tree of boxes. Each starts with a 32-bit size and a four-letter type (ISO/IEC 14496-12).

const HEADER_LENGTH = 8;
const LARGE_HEADER_LENGTH = 16;
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;
const MAX_BOX_COUNT = 20_000;

/** The boxes that lead to the sample descriptions, whose types name the codec of each track. */
const SAMPLE_DESCRIPTION_PATH = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd'];
const SAMPLE_DESCRIPTION_PREAMBLE_LENGTH = 8;
const H264_SAMPLE_TYPES = ['avc1', 'avc3'];

async function readBox(fileHandle, offset, parentEnd) {
    const {buffer} = await fileHandle.read(Buffer.alloc(LARGE_HEADER_LENGTH), 0, LARGE_HEADER_LENGTH, offset);
    const size = buffer.readUInt32BE(0);
    const type = buffer.toString('latin1', 4, HEADER_LENGTH);

    if (size === SIZE_IS_64_BIT) {
        return {type, start: offset + LARGE_HEADER_LENGTH, end: offset + Number(buffer.readBigUInt64BE(HEADER_LENGTH))};
    }

    return {type, start: offset + HEADER_LENGTH, end: size === SIZE_TO_END ? parentEnd : offset + size};
}

/** Returns the boxes inside `parent`, or none when they do not fill it exactly. */
async function listChildBoxes(fileHandle, parent) {
    const boxes = [];
    let offset = parent.type === 'stsd' ? parent.start + SAMPLE_DESCRIPTION_PREAMBLE_LENGTH : parent.start;

    while (offset < parent.end) {
        const box = await readBox(fileHandle, offset, parent.end);

        if (box.end < box.start || box.end > parent.end || boxes.length === MAX_BOX_COUNT) {
            return [];
        }

        boxes.push(box);
        offset = box.end;
    }

    return boxes;
}

async function listSampleTypes(fileHandle, topLevelBoxes) {
    let boxes = topLevelBoxes;

    for (const type of SAMPLE_DESCRIPTION_PATH) {
        const parents = boxes.filter((box) => box.type === type);
        boxes = (await Promise.all(parents.map((parent) => listChildBoxes(fileHandle, parent)))).flat();
    }

    return boxes.map((box) => box.type);
}

/** Returns why the open file is not a complete H.264 MP4, or null when it is one. Only box headers are read. */
export async function findMp4Problem(fileHandle) {
    const {size} = await fileHandle.stat();

    if ((await readBox(fileHandle, 0, size)).type !== 'ftyp') {
        return 'is not an MP4 file. Export it as MP4 with the H.264 codec';
    }

    const boxes = await listChildBoxes(fileHandle, {start: 0, end: size});

    if (!['moov', 'mdat'].every((type) => boxes.some((box) => box.type === type))) {
        return 'is a corrupt or incomplete MP4 file. Export or copy it again';
    }

    const sampleTypes = await listSampleTypes(fileHandle, boxes);

    if (!sampleTypes.some((type) => H264_SAMPLE_TYPES.includes(type))) {
        return `has no H.264 video track, only ${JSON.stringify(sampleTypes)}. Export it with the H.264 codec`;
    }

    return null;
}
