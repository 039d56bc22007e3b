import pytest

from dev.submit_samples import QUEUES, build_submission


@pytest.mark.parametrize("queue", QUEUES)
async def test_sample_submission_is_accepted(anonymous, queue):
    response = await anonymous.post(f"/public/{queue}", json=build_submission(queue))

    assert response.status_code == 201
