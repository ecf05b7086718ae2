import {useEffect} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Section} from '#app/components/layout/Section.js';
import {selectRecordStatus} from '#app/store/records/recordsSlice.js';
import {loadRecord} from '#app/store/records/recordThunks.js';
import {ALL_RECORDS} from '#core/records/allRecords.js';
import {isRecordProblem} from '#core/records/recordProblems.js';
import {RecordProblemRow} from './RecordProblemRow.js';

/** Reads every record and lists those that cannot be opened. */
export function RecordProblemsSection() {
    const dispatch = useDispatch();
    const statuses = useSelector((state) => ALL_RECORDS.map((definition) => selectRecordStatus(state, definition)), shallowEqual);
    const problems = ALL_RECORDS.map((definition, index) => ({definition, status: statuses[index]})).filter(({status}) => isRecordProblem(status));

    useEffect(() => {
        ALL_RECORDS.forEach((definition) => dispatch(loadRecord(definition)));
    }, [dispatch]);

    if (problems.length === 0) {
        return null;
    }

    return (
        <Section label="Needs attention">
            <ListCard>
                {problems.map(({definition, status}) => (
                    <RecordProblemRow definition={definition} key={definition.key} status={status} />
                ))}
            </ListCard>
        </Section>
    );
}
