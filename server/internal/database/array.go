package database

import "github.com/jackc/pgx/v5/pgtype"

// Array binds elements as one PostgreSQL array. GORM would bind a slice as one parameter per
// element, and a statement takes at most 65,535 parameters.
func Array[T any](elements []T) pgtype.Array[T] {
	//nolint:gosec // PostgreSQL refuses an array long before its length overflows int32.
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1}
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
