package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"belfry/server/internal/database"
	"belfry/server/internal/testutil"
)

func TestOpen_WritesLimitAsLiteral(t *testing.T) {
	db := testutil.NewServer(t).DB.Session(&gorm.Session{DryRun: true})

	actual := db.Table("posts").Limit(21).Find(&[]map[string]any{}).Statement.SQL.String()

	assert.Equal(t, `SELECT * FROM "posts" LIMIT 21`, actual)
}

func TestPlanEachCall_PreparesNoStatement(t *testing.T) {
	var statements []string

	err := testutil.NewServer(t).DB.Scopes(database.PlanEachCall).Table("pg_prepared_statements").
		Where("statement LIKE ?", "%pg_prepared_statements%").Pluck("statement", &statements).Error

	require.NoError(t, err)
	assert.Empty(t, statements)
}
