import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Section} from '#app/components/layout/Section.js';
import {Meter} from '#app/components/Meter.js';
import {ConfirmDialog} from '#app/components/overlays/ConfirmDialog.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {MISSING_VALUE} from '#core/format/numbers.js';
import {formatByteCount} from './formatByteCount.js';
import {TaskRow} from './TaskRow.js';
import {useOfflineContent} from './useOfflineContent.js';

export function OfflineSection() {
    const {cacheSize, runningTask, downloadPercent, downloadContent, clearContent} = useOfflineContent();
    const [isConfirmingClear, setIsConfirmingClear] = useState(false);
    const isDownloading = runningTask === 'download';

    function confirmClear() {
        setIsConfirmingClear(false);
        clearContent();
    }

    const cacheSizeText = (
        <Text color="textSecondary" testID="cache-size" variant="caption">
            Cache size: {cacheSize === null ? MISSING_VALUE : formatByteCount(cacheSize)}
        </Text>
    );

    return (
        <Section accessory={cacheSizeText} label="Offline">
            <ListCard>
                <View>
                    <TaskRow
                        description={isDownloading ? `Downloading… ${downloadPercent}%` : 'All ranks, regions, articles and pictures. Videos need a connection'}
                        icon={CloudDownload}
                        isBusy={isDownloading}
                        isSectionBusy={runningTask !== null}
                        label="Download everything for offline"
                        onPress={downloadContent}
                        testID="download-everything-button"
                    />
                    {isDownloading && (
                        <Meter
                            accessible
                            aria-label="Download progress"
                            aria-valuemax={100}
                            aria-valuemin={0}
                            aria-valuenow={downloadPercent}
                            fraction={downloadPercent / 100}
                            role="progressbar"
                            style={styles.progress}
                        />
                    )}
                </View>
                <TaskRow
                    description="Keeps your matches and settings"
                    icon={Trash}
                    isBusy={runningTask === 'clear'}
                    isSectionBusy={runningTask !== null}
                    label="Clear cache"
                    onPress={() => setIsConfirmingClear(true)}
                    testID="clear-cache-button"
                />
            </ListCard>
            {isConfirmingClear && (
                <ConfirmDialog
                    confirmLabel="Clear"
                    message="You’ll need a connection to load heroes, stats and news again. Your matches, quiz scores and starred heroes are kept."
                    onCancel={() => setIsConfirmingClear(false)}
                    onConfirm={confirmClear}
                    title="Clear the cache?"
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    progress: {marginBottom: SPACING.md, marginHorizontal: SPACING.lg},
});
