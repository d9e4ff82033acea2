// Package plan defines the subscription plans and what each one allows.
package plan

import "fmt"

// Plan is a subscription tier.
type Plan string

// The subscription tiers.
const (
	Free    Plan = "free"
	Plus    Plan = "plus"
	Premium Plan = "premium"
)

const bytesPerMegabyte = 1_000_000

// Limits is the most that one owner may hold.
type Limits struct {
	UnitCount  int
	PhotoCount int
	// PhotoBytes is the cloud storage quota. It is 0 on Free, whose photo files stay on the device.
	PhotoBytes int64
}

var limitsByPlan = map[Plan]Limits{
	Free:    {UnitCount: 1, PhotoCount: 50},
	Plus:    {UnitCount: 5, PhotoCount: 250, PhotoBytes: 250 * bytesPerMegabyte},
	Premium: {UnitCount: 10, PhotoCount: 1000, PhotoBytes: 1000 * bytesPerMegabyte},
}

// Parse returns the plan with the given name.
func Parse(name string) (Plan, error) {
	if _, ok := limitsByPlan[Plan(name)]; !ok {
		return "", fmt.Errorf("plan %q is not one of %s, %s, %s", name, Free, Plus, Premium)
	}
	return Plan(name), nil
}

// Limits returns the plan's quotas.
func (p Plan) Limits() Limits { return limitsByPlan[p] }

// IsPaid reports whether the plan includes photo uploads and history.
func (p Plan) IsPaid() bool { return p == Plus || p == Premium }

// AllowsSharing reports whether an owner on the plan may invite people and have editors.
func (p Plan) AllowsSharing() bool { return p == Premium }
