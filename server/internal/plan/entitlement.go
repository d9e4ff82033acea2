package plan

import (
	"context"

	"stowmap/server/internal/apperror"
)

// EntitlementVerifier decides which plan a store receipt proves.
type EntitlementVerifier interface {
	// VerifyReceipt returns an apperror.InvalidReceipt error if receipt proves no plan.
	VerifyReceipt(ctx context.Context, receipt string) (Plan, error)
}

// RejectingVerifier is the EntitlementVerifier of a server that is connected to no app store.
type RejectingVerifier struct{}

// VerifyReceipt rejects every receipt.
func (RejectingVerifier) VerifyReceipt(context.Context, string) (Plan, error) {
	return "", apperror.Errorf(apperror.InvalidReceipt, "receipt cannot be verified: no app store is connected")
}
