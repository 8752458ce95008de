// Package osmtag reads OpenStreetMap tags.
package osmtag

import (
	"strings"

	"github.com/paulmach/osm"
)

// FindFirstValue returns the trimmed value of the first of keys whose value is not blank, or "".
func FindFirstValue(tags osm.Tags, keys ...string) string {
	for _, key := range keys {
		if value := strings.TrimSpace(tags.Find(key)); value != "" {
			return value
		}
	}
	return ""
}

// FindName returns the object's Russian name or, without one, its local name.
func FindName(tags osm.Tags) string {
	return FindFirstValue(tags, "name:ru", "name")
}
