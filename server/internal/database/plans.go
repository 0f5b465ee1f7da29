package database

import (
	"strconv"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// buildLiteralLimit replaces GORM's "LIMIT $n". PostgreSQL assumes that an unknown limit keeps a
// tenth of the rows, so it rejects the cached plan and plans every page again, which takes longer
// than reading the page.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit, _ := limitClause.Expression.(clause.Limit)
	if limit.Limit == nil || *limit.Limit < 0 || limit.Offset > 0 {
		limitClause.Build(builder)
		return
	}
	_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit))
}

// PlanEachCall is a scope for a query whose best plan depends on its arguments. A search needs the
// trigram index for a rare word, and the index of its sort order for a common one.
func PlanEachCall(query *gorm.DB) *gorm.DB {
	// pgx takes a leading QueryExecMode as an option, and GORM's driver numbers the rest from $1.
	if len(query.Statement.Vars) == 0 {
		query.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
	}
	return query
}
