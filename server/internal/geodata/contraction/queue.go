package contraction

// queue is a binary min-heap. container/heap would allocate on every push.
type queue []queueItem

type queueItem struct {
	priority int32
	vertex   int32
}

func (q *queue) push(item queueItem) {
	*q = append(*q, item)
	items := *q
	index := len(items) - 1
	for index > 0 {
		parent := (index - 1) / 2
		if items[parent].priority <= item.priority {
			break
		}
		items[index] = items[parent]
		index = parent
	}
	items[index] = item
}

func (q *queue) pop() queueItem {
	items := *q
	minimum, count := items[0], len(items)-1
	last := items[count]
	index := 0
	for child := 1; child < count; child = 2*index + 1 {
		if child+1 < count && items[child+1].priority < items[child].priority {
			child++
		}
		if last.priority <= items[child].priority {
			break
		}
		items[index] = items[child]
		index = child
	}
	items[index] = last
	*q = items[:count]
	return minimum
}

func (q *queue) getMinimumPriority() int32 {
	if len(*q) == 0 {
		return infiniteWeight
	}
	return (*q)[0].priority
}
