from fastapi import APIRouter

router = APIRouter(prefix="/public", tags=["public"])
