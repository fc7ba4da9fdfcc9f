import {Card} from '../../components/Card';
import {Column, Row} from '../../components/layout';
import {Bone, Skeleton} from '../../components/Skeleton';

export const GridSkeleton = () => (
  <Skeleton>
    {[1, 2].map(row => (
      <Row key={row} gap={12}>
        {[1, 2].map(column => (
          <Column key={column} grow>
            <Card>
              <Bone height={130} />
              <Bone width="80%" />
              <Bone width="50%" />
              <Bone width="65%" />
            </Card>
          </Column>
        ))}
      </Row>
    ))}
  </Skeleton>
);
