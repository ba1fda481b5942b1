package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies the 16 bytes of a uuid.UUID. Without it pgx uses that type's database/sql
// methods, which format and parse a string for every value.
type uuidCodec struct{ pgtype.UUIDCodec }

type uuidPlan struct{}

func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidPlan{}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

func (uuidPlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

// Scan leaves the target unchanged for NULL, as uuid.UUID.Scan does.
func (uuidPlan) Scan(source []byte, target any) error {
	copy(target.(*uuid.UUID)[:], source)
	return nil
}
