package config

import (
	"bytes"
	"fmt"
	"os"
	"slices"
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/go-playground/validator/v10"
	"go.yaml.in/yaml/v3"
)

// LegalPageIDs lists the pages that every municipality file provides, in display order.
var LegalPageIDs = []string{"rules", "privacy", "imprint", "accessibility", "account-deletion"}

// Municipality is the content of MUNICIPALITY_FILE.
type Municipality struct {
	Name     string      `yaml:"name" validate:"required"`
	Language string      `yaml:"language" validate:"oneof=en de"`
	TimeZone string      `yaml:"timeZone" validate:"timezone"`
	Centre   Coordinates `yaml:"centre" validate:"required"`
	Villages []Village   `yaml:"villages" validate:"min=1,max=50,unique=ID,dive"`
	Contact  Contact     `yaml:"contact"`
	// LegalPages maps a page id and a language to plain text.
	LegalPages map[string]map[string]string `yaml:"legalPages"`
	// Location is the loaded TimeZone.
	Location *time.Location `yaml:"-" validate:"-"`
}

// Coordinates is a WGS 84 position.
type Coordinates struct {
	Lat float64 `yaml:"lat" validate:"latitude"`
	Lng float64 `yaml:"lng" validate:"longitude"`
}

// Village is one part of the municipality. Stored rows and feed URLs refer to its ID.
type Village struct {
	ID   string `yaml:"id" validate:"max=50,lowercase,hostname_rfc1123,excludes=."`
	Name string `yaml:"name" validate:"required"`
}

// Contact is how residents reach the town hall.
type Contact struct {
	Name    string `yaml:"name" validate:"required"`
	Address string `yaml:"address" validate:"required"`
	Phone   string `yaml:"phone" validate:"required"`
	Email   string `yaml:"email" validate:"email"`
	Website string `yaml:"website" validate:"omitempty,http_url"`
}

// LoadMunicipality reads and validates the municipality file at path.
func LoadMunicipality(path string) (*Municipality, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read MUNICIPALITY_FILE: %w", err)
	}
	municipality, err := ParseMunicipality(content)
	if err != nil {
		return nil, fmt.Errorf("load %s: %w", path, err)
	}
	return municipality, nil
}

// ParseMunicipality decodes and validates YAML content.
func ParseMunicipality(content []byte) (*Municipality, error) {
	var municipality Municipality
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	if err := decoder.Decode(&municipality); err != nil {
		return nil, fmt.Errorf("decode YAML: %w", err)
	}
	if err := validator.New(validator.WithRequiredStructEnabled()).Struct(municipality); err != nil {
		return nil, err
	}
	for _, id := range LegalPageIDs {
		if municipality.LegalPages[id][municipality.Language] == "" {
			return nil, fmt.Errorf("legalPages.%s.%s is missing", id, municipality.Language)
		}
	}
	location, err := time.LoadLocation(municipality.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load timeZone: %w", err)
	}
	municipality.Location = location
	return &municipality, nil
}

// FindVillage returns the village with that id.
func (m *Municipality) FindVillage(id string) (Village, bool) {
	index := slices.IndexFunc(m.Villages, func(village Village) bool { return village.ID == id })
	if index < 0 {
		return Village{}, false
	}
	return m.Villages[index], true
}

// FindLegalText returns the text of a page in language, or else in the municipality's language.
func (m *Municipality) FindLegalText(id, language string) (string, bool) {
	if !slices.Contains(LegalPageIDs, id) {
		return "", false
	}
	if text := m.LegalPages[id][language]; text != "" {
		return text, true
	}
	return m.LegalPages[id][m.Language], true
}
