// Package waste keeps each village's waste collection dates.
package waste

import (
	"time"

	"github.com/google/uuid"
)

// Type is a kind of waste, as the contract's WasteType lists them.
type Type string

// The waste types.
const (
	Residual      Type = "residual"
	Organic       Type = "organic"
	Paper         Type = "paper"
	Packaging     Type = "packaging"
	Glass         Type = "glass"
	Garden        Type = "garden"
	Bulky         Type = "bulky"
	Hazardous     Type = "hazardous"
	ChristmasTree Type = "christmas_tree"
	Other         Type = "other"
)

// Key identifies a collection.
type Key struct {
	VillageID string
	// Date is a calendar day; see package localdate.
	Date time.Time
	Type Type
}

// Collection is one type of waste collected in one village on one day.
type Collection struct {
	ID uuid.UUID
	Key
	UpdatedAt time.Time
}

// TableName implements gorm's Tabler.
func (Collection) TableName() string {
	return "waste_collections"
}

// correction records that the collection with Key was moved or removed by hand.
type correction struct {
	Key
	// CollectionID is the moved collection, or nil after a removal.
	CollectionID *uuid.UUID
}

// TableName implements gorm's Tabler.
func (correction) TableName() string {
	return "waste_corrections"
}

func (t Type) getMessageID() string {
	return "waste.type." + string(t)
}
