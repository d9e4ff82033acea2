package main

import (
	"context"
	"fmt"
	"strings"
	"sync/atomic"
	"time"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/auth"
	"stowmap/server/internal/clock"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/ratelimit"
)

const (
	fakeReceiptPrefix = "fake-receipt:"
	fakeIDTokenPrefix = "fake-id-token:" //nolint:gosec // A prefix, not a credential.
)

// fakeEntitlementVerifier accepts the receipts of the app's billing fake.
type fakeEntitlementVerifier struct{}

func (fakeEntitlementVerifier) VerifyReceipt(_ context.Context, receipt string) (plan.Plan, error) {
	planName, hasPrefix := strings.CutPrefix(receipt, fakeReceiptPrefix)
	receiptPlan, err := plan.Parse(planName)
	if !hasPrefix || err != nil {
		return "", apperror.Errorf(apperror.InvalidReceipt, "receipt must have the form %s<plan>", fakeReceiptPrefix)
	}
	return receiptPlan, nil
}

// fakeIdentityVerifier accepts the ID tokens of the app's platform sign-in fake.
type fakeIdentityVerifier struct{}

func (fakeIdentityVerifier) VerifyIDToken(_ context.Context, idToken, _ string) (auth.Identity, error) {
	email, hasPrefix := strings.CutPrefix(idToken, fakeIDTokenPrefix)
	if !hasPrefix {
		return auth.Identity{}, fmt.Errorf("idToken must have the form %s<email>", fakeIDTokenPrefix)
	}
	return auth.Identity{Subject: email, Email: email, EmailVerified: true}, nil
}

// noopLimiter allows everything, because all test accounts come from one client address.
type noopLimiter struct{}

func (noopLimiter) RecordEvent(context.Context, ratelimit.Rule, string) error { return nil }
func (noopLimiter) PurgeExpiredWindows(context.Context) error                 { return nil }

// offsetClock runs ahead of the system clock by an adjustable offset.
type offsetClock struct {
	offset atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offset.Load()))
}

func (c *offsetClock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
