from typing import Annotated

from fastapi import APIRouter, Query

from nyas.auth.dependencies import DonationsActor
from nyas.core.context import Context, Now, Transaction
from nyas.core.pagination import Page
from nyas.reports import readiness, register, service, statement
from nyas.reports.schemas import (
    CampaignReport,
    DateRangeQuery,
    DayQuery,
    DayReport,
    MethodReport,
    MonthReport,
    RegisterPage,
    RegisterQuery,
    StatementDonor,
    StatementDonorQuery,
    StatementQuery,
    StatementReadiness,
    StatementRow,
    TaxYearQuery,
)

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/months")
async def get_month_report(
    query: Annotated[TaxYearQuery, Query()], _: DonationsActor, session: Transaction, now: Now
) -> MonthReport:
    return await service.get_month_report(session, tax_year=query.tax_year, today=now.date())


@router.get("/campaigns")
async def get_campaign_report(
    query: Annotated[DateRangeQuery, Query()], _: DonationsActor, session: Transaction
) -> CampaignReport:
    return await service.get_campaign_report(session, query)


@router.get("/methods")
async def get_method_report(
    query: Annotated[DateRangeQuery, Query()], _: DonationsActor, session: Transaction
) -> MethodReport:
    return await service.get_method_report(session, query)


@router.get("/day")
async def get_day_report(
    query: Annotated[DayQuery, Query()], _: DonationsActor, session: Transaction
) -> DayReport:
    return await service.get_day_report(session, query.date)


@router.get("/receipts")
async def list_receipt_register(
    query: Annotated[RegisterQuery, Query()],
    _: DonationsActor,
    session: Transaction,
    context: Context,
) -> RegisterPage:
    time_zone = context.settings.time_zone
    return await register.list_receipt_register(session, query=query, time_zone=time_zone)


@router.get("/statement")
async def get_statement_readiness(
    query: Annotated[TaxYearQuery, Query()], _: DonationsActor, session: Transaction
) -> StatementReadiness:
    return await readiness.get_readiness(session, query.tax_year)


@router.get("/statement/donors")
async def list_statement_donors(
    query: Annotated[StatementDonorQuery, Query()], _: DonationsActor, session: Transaction
) -> Page[StatementDonor]:
    return await readiness.list_group_donors(session, query)


@router.get("/statement/rows")
async def list_statement_rows(
    query: Annotated[StatementQuery, Query()], _: DonationsActor, session: Transaction
) -> Page[StatementRow]:
    """`limit` counts donors, and a page holds all the rows of its donors."""
    return await statement.list_statement_rows(session, query)
