package waste_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"belfry/server/internal/waste"
)

func TestSuggestTypes(t *testing.T) {
	cases := map[string][]waste.Type{
		"Abholung Restmuell":                 {waste.Residual},
		"Hausmüll 770/1.100 l / gelbe Tonne": {waste.Residual, waste.Packaging},
		"Restmüll/Restmüll-50%/Gelb":         {waste.Residual, waste.Packaging},
		"Restmüll gelber Deckel":             {waste.Residual},
		"Gelber Sack+Altpapier":              {waste.Paper, waste.Packaging},
		"Biotonne / blaue Tonne":             {waste.Organic, waste.Paper},
		"Papier (graue Tonne)":               {waste.Paper},
		"Grünabfuhr mit Weihnachtsbäumen":    {waste.Garden, waste.ChristmasTree},
		"Schadstoffmobil":                    {waste.Hazardous},
		"Altreifen":                          {waste.Other},
		"Altglas, Papiermühlenweg 3":         {waste.Glass},
		"Food waste and bulky items":         {waste.Organic, waste.Bulky},
		"Black bin, Garden Street 4":         {waste.Residual},
		"1. Weihnachtstag":                   {},
		"Gründonnerstag":                     {},
		"Christmas Day":                      {},
		"Biotonne entfällt":                  {},
		"No garden waste collection":         {},
	}
	for summary, expected := range cases {
		t.Run(summary, func(t *testing.T) {
			assert.Equal(t, expected, waste.SuggestTypes(summary))
		})
	}
}
