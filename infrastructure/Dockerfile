# The build context is backend/.

FROM python:3.11-slim-bookworm AS dependencies
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app
COPY pyproject.toml poetry.lock ./
RUN POETRY_VIRTUALENVS_IN_PROJECT=true poetry install --only main --compile --no-interaction

FROM python:3.11-slim-bookworm
ENV PATH="/app/.venv/bin:$PATH" PYTHONUNBUFFERED=1
RUN useradd --uid 10001 --no-create-home nearish
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY manage.py ./
COPY nearish nearish
USER 10001
EXPOSE 8000
CMD ["python", "-m", "nearish.server", "--host", "0.0.0.0"]
