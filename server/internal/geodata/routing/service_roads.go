package routing

// maxServiceOffsetM is the distance along a route, from either end, within which a service road may be a shortcut.
const maxServiceOffsetM = 1500

// servicePolicy selects the weight of entering a service road. The weights of a hierarchy cannot depend on
// the ends of a route, so a query first permits shortcuts and, if one lies mid-route, repeats without them.
type servicePolicy int

const (
	permitServiceShortcuts servicePolicy = iota
	avoidServiceShortcuts
	servicePolicyCount
)

func (t turn) getWeight(policy servicePolicy) int32 {
	switch {
	case !t.EntersService:
		return t.Cost.Weight
	case policy == permitServiceShortcuts:
		return t.Cost.Weight + serviceEntryWeight
	default:
		return t.Cost.Weight + lastResortWeight
	}
}

// hasServiceShortcutMidRoute reports whether the path has a service road that lies between two other roads
// and is over maxServiceOffsetM from both ends.
func (g *Graph) hasServiceShortcutMidRoute(p *path) bool {
	totalM := g.measurePathM(p)
	offsetM, entryOffsetM := 0.0, 0.0
	wasService := false
	for index, edge := range p.edges {
		isService := g.getWay(edge).Use == UseService
		if isService && !wasService {
			entryOffsetM = offsetM
		}
		if wasService && !isService && entryOffsetM > maxServiceOffsetM && totalM-offsetM > maxServiceOffsetM {
			return true
		}
		offsetM += float64(g.getSegment(edge).LengthM) * p.getUsedFraction(index)
		wasService = isService
	}
	return false
}
