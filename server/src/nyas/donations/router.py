from fastapi import APIRouter

from nyas.donations import donor_router, ledger_router, receipt_router

router = APIRouter()
# Matched in this order: /donations/missing-receipts comes before /donations/{id}.
router.include_router(receipt_router.router)
router.include_router(ledger_router.router)
router.include_router(donor_router.router)
