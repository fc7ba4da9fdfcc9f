import {Column, Row} from '../../components/layout';
import {Bone, Skeleton} from '../../components/Skeleton';

export const FiguresSkeleton = () => (
  <Skeleton>
    <Bone height={104} />
    <Row gap={12}>
      {[1, 2].map(half => (
        <Column key={half} grow>
          <Bone height={88} />
        </Column>
      ))}
    </Row>
    <Bone height={280} />
  </Skeleton>
);
