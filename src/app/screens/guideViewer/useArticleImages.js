import {useEffect, useState} from 'react';
import {useServices} from '#app/hooks/useServices.js';
import {listEmbeddedImagePaths} from '#core/feed/mediaPaths.js';

/**
 * Returns the data: URL of each image in `html` by path, or null until the cache has been read.
 * An uncached image has the value null, and is downloaded for the next visit without delaying this one.
 */
export function useArticleImages(html) {
    const {mediaCache} = useServices();
    const [images, setImages] = useState(null);

    useEffect(() => {
        let isCurrent = true;

        async function readImage(path) {
            const dataUrl = await mediaCache.readDataUrl(path);

            if (dataUrl === null) {
                mediaCache.downloadImage(path);
            }

            return [path, dataUrl];
        }

        Promise.all(listEmbeddedImagePaths(html).map(readImage)).then((entries) => {
            if (isCurrent) {
                setImages({html, dataUrlByPath: new Map(entries)});
            }
        });

        return () => {
            isCurrent = false;
        };
    }, [html, mediaCache]);

    return images?.html === html ? images.dataUrlByPath : null;
}
