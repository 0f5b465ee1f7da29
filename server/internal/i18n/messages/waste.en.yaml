waste.type.residual: Residual waste
waste.type.organic: Organic bin
waste.type.paper: Paper bin
waste.type.packaging: Yellow bin
waste.type.glass: Glass
waste.type.garden: Garden waste
waste.type.bulky: Bulky waste
waste.type.hazardous: Hazardous waste
waste.type.christmas_tree: Christmas trees
waste.type.other: Other collection

waste.feed_name: Waste collection {{.Village}}

waste.import.past: This date has passed.
waste.import.no_type: No waste type is chosen for this text.
waste.import.removed: This date was removed by hand. The import brings it back.
waste.import.moved: This date was changed by hand to “{{.Target}}”. The import changes it back.

error.waste_collection_exists: This village already has this collection on that day.
error.too_many_collections: This would be more than {{.Limit}} dates. Please import for fewer villages at a time.
