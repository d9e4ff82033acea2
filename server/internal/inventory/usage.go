package inventory

import "stowmap/server/internal/plan"

// usage totals the records that count toward an owner's limits. It is stored in users.inventory_usage.
type usage struct {
	UnitCount          int   `json:"unitCount"`
	ItemCount          int   `json:"itemCount"`
	PhotoCount         int   `json:"photoCount"`
	PhotoBytes         int64 `json:"photoBytes"`
	UploadedPhotoCount int   `json:"uploadedPhotoCount"`
	UploadedPhotoBytes int64 `json:"uploadedPhotoBytes"`
}

func measureUsage(records []*Record) usage {
	var total usage
	for _, record := range records {
		switch record.Type {
		case TypeUnit:
			total.UnitCount++
		case TypeItem:
			total.ItemCount++
		case TypePhoto:
			total.PhotoCount++
			total.PhotoBytes += record.PhotoBytes
		case TypeArea, TypeContainer:
		}
		if record.Uploaded {
			total.UploadedPhotoCount++
			total.UploadedPhotoBytes += record.PhotoBytes
		}
	}
	return total
}

func (u usage) add(other usage) usage {
	return u.addMultiple(other, 1)
}

func (u usage) subtract(other usage) usage {
	return u.addMultiple(other, -1)
}

func (u usage) addMultiple(other usage, factor int) usage {
	u.UnitCount += factor * other.UnitCount
	u.ItemCount += factor * other.ItemCount
	u.PhotoCount += factor * other.PhotoCount
	u.PhotoBytes += int64(factor) * other.PhotoBytes
	u.UploadedPhotoCount += factor * other.UploadedPhotoCount
	u.UploadedPhotoBytes += int64(factor) * other.UploadedPhotoBytes
	return u
}

// checkAddition rejects an addition that exceeds a limit. A limit that is already exceeded after
// a downgrade blocks only the additions that count toward it.
func (u usage) checkAddition(addition usage, ownerPlan plan.Plan) error {
	total, limits := u.add(addition), ownerPlan.Limits()
	switch {
	case addition.UnitCount > 0 && total.UnitCount > limits.UnitCount:
		return rejectf(ReasonPlanLimit, "unit count exceeds the %s plan's limit of %d", ownerPlan, limits.UnitCount)
	case addition.PhotoCount > 0 && total.PhotoCount > limits.PhotoCount:
		return rejectf(ReasonPlanLimit, "photo count exceeds the %s plan's limit of %d", ownerPlan, limits.PhotoCount)
	case addition.PhotoBytes > 0 && total.PhotoBytes > limits.PhotoBytes && ownerPlan.IsPaid():
		return rejectf(ReasonPlanLimit, "photo bytes exceed the %s plan's limit of %d", ownerPlan, limits.PhotoBytes)
	case addition.ItemCount > 0 && total.ItemCount > maxItemsPerAccount:
		return rejectf(ReasonInvalid, "item count exceeds the limit of %d per account", maxItemsPerAccount)
	default:
		return nil
	}
}

// allowsUpload reports whether the plan's cloud storage holds one more file of byteCount bytes.
func (u usage) allowsUpload(byteCount int64, ownerPlan plan.Plan) bool {
	limits := ownerPlan.Limits()
	return u.UploadedPhotoCount < limits.PhotoCount && u.UploadedPhotoBytes+byteCount <= limits.PhotoBytes
}
