package inventory

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/plan"
)

func TestItemLimitHoldsOnEveryPlan(t *testing.T) {
	t.Parallel()
	current := usage{ItemCount: 99_999}

	for _, ownerPlan := range []plan.Plan{plan.Free, plan.Plus, plan.Premium} {
		require.NoError(t, current.checkAddition(usage{ItemCount: 1}, ownerPlan))
		require.EqualError(t, current.checkAddition(usage{ItemCount: 2}, ownerPlan), "item count exceeds the limit of 100000 per account")
	}
}

func TestUploadQuotaEndsAtTheFirstLimitReached(t *testing.T) {
	t.Parallel()

	assert.True(t, usage{UploadedPhotoCount: 249, UploadedPhotoBytes: 249_999_999}.allowsUpload(1, plan.Plus))
	assert.False(t, usage{UploadedPhotoCount: 250}.allowsUpload(1, plan.Plus))
	assert.False(t, usage{UploadedPhotoBytes: 249_999_999}.allowsUpload(2, plan.Plus))
	assert.False(t, usage{}.allowsUpload(1, plan.Free))
}
