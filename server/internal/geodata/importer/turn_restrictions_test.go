package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// newJunctionSketch returns a crossroads at b, with a block that leads from its east arm to its north arm.
func newJunctionSketch(t *testing.T) *sketch {
	return newSketch(t, 100,
		"    n",
		"    d-e",
		"a---b-c",
		"    |",
		"    s",
	).addStreets("ab", "bd", "dn", "bs").addWay("bc", "highway=residential oneway=yes").addStreets("ced")
}

func TestRestrictionViaNode(t *testing.T) {
	const leftTurn, detour = "abdn", "abcedn"
	for _, test := range []struct{ tags, to, expectedRoute string }{
		{"restriction=no_left_turn", "bd", detour},
		{"restriction=only_straight_on", "bc", detour},
		{"restriction=only_left_turn", "bd", leftTurn},
		{"restriction=no_right_turn", "bs", leftTurn},
		{"restriction:motorcar=no_left_turn", "bd", detour},
		{"restriction:hgv=no_left_turn", "bd", leftTurn},
		{"restriction=no_left_turn except=bus;motorcar", "bd", leftTurn},
		{"restriction=no_left_turn except=bicycle", "bd", detour},
		{"restriction=only_straight_on", "absent", leftTurn},
	} {
		t.Run(test.tags+" to "+test.to, func(t *testing.T) {
			s := newJunctionSketch(t).addRelation("type=restriction "+test.tags, "from=ab via=b to="+test.to)
			assert.Equal(t, test.expectedRoute, s.traceRoute('a', 'n'))
		})
	}
}

func TestRestrictionDoesNotApplyToAnotherApproach(t *testing.T) {
	s := newJunctionSketch(t).addRelation("type=restriction restriction=no_left_turn", "from=ab via=b to=bd")

	assert.Equal(t, "sbdn", s.traceRoute('s', 'n'))
}

func TestNoUTurnRestrictionForbidsOnlyTheReversal(t *testing.T) {
	newUTurnSketch := func() *sketch {
		// A car from x must turn right, so it reaches a by reversing at c or at d.
		return newSketch(t, 100,
			"      n",
			"a-b---c---d",
			"  x",
		).addStreets("ab", "bcd", "xb", "cn").addRelation("type=restriction restriction=only_right_turn", "from=xb via=b to=bcd")
	}
	restricted := newUTurnSketch().addRelation("type=restriction restriction=no_u_turn", "from=bcd via=c to=bcd")

	assert.Equal(t, "xbcba", newUTurnSketch().traceRoute('x', 'a'))
	assert.Equal(t, "xbcncba", restricted.traceRoute('x', 'a'))
	assert.Equal(t, "abcd", restricted.traceRoute('a', 'd'))
}

// newDualCarriagewaySketch returns two one-way roads, joined at b by the ways bm and me, and at their east end.
func newDualCarriagewaySketch(t *testing.T) *sketch {
	const oneway = "highway=residential oneway=yes"
	return newSketch(t, 100,
		"f---e--d",
		"|   m  |",
		"a---b--c",
		"    s",
	).addWay("ab", oneway).addWay("bcde", oneway).addWay("ef", oneway).addWay("fa", oneway).
		addWay("bm", oneway).addWay("me", oneway).addStreets("sb")
}

func TestRestrictionViaWaysForbidsTheWholeManoeuvre(t *testing.T) {
	s := newDualCarriagewaySketch(t)
	assert.Equal(t, "abmef", s.traceRoute('a', 'f'))

	s.addRelation("type=restriction restriction=no_u_turn", "from=ab via=bm via=me to=ef")

	assert.NotContains(t, s.traceRoute('a', 'f'), "abmef")
}

func TestRestrictionViaWaysAcceptsMembersInAnyOrder(t *testing.T) {
	s := newDualCarriagewaySketch(t).addRelation("type=restriction restriction=no_u_turn", "to=ef via=me via=bm from=ab")

	assert.NotContains(t, s.traceRoute('a', 'f'), "abmef")
}

func TestRestrictionViaWaysPermitsPartsOfTheManoeuvre(t *testing.T) {
	s := newDualCarriagewaySketch(t).addRelation("type=restriction restriction=no_u_turn", "from=ab via=bm via=me to=ef")

	assert.Equal(t, "sbmef", s.traceRoute('s', 'f'))
	assert.Equal(t, "abm", s.traceRoute('a', 'm'))
}

func TestMandatoryRestrictionViaWayBindsOnlyItsOwnApproach(t *testing.T) {
	s := newSketch(t, 100,
		"    n",
		"a-b-c-d",
		"  s",
	).addStreets("ab", "bc", "cd", "cn", "sb").addRelation("type=restriction restriction=only_straight_on", "from=ab via=bc to=cd")

	assert.Equal(t, "abcdcn", s.traceRoute('a', 'n'))
	assert.Equal(t, "sbcn", s.traceRoute('s', 'n'))
}
