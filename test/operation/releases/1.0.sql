-- A row or more in every table of release 1.0, whose last migration is 005. Never edit this file:
-- it stands for the databases in use. Its hashes are of the values that upgrade.test.ts names.

update installation
set secret_check = '1kmUJAriZ1ssN1xIp1cQrYqoKtzzV5v_Yb8x7Z_3iyU', prepared_basis_points = 950;

insert into members (id, nickname, is_curator, is_suspended, rules_accepted_at) values
  ('00000000-0000-4000-8000-000000000001', 'Carla', true, false, '2026-01-05 17:00Z'),
  ('00000000-0000-4000-8000-000000000002', 'Sam', false, false, '2026-01-06 17:00Z'),
  ('00000000-0000-4000-8000-000000000003', 'Noor', false, false, '2026-01-07 17:00Z'),
  ('00000000-0000-4000-8000-000000000004', 'Troy', false, true, '2026-01-08 17:00Z'),
  ('00000000-0000-4000-8000-000000000005', null, false, false, null);

create function pg_temp.member(text) returns uuid language sql
as 'select id from members where nickname = $1';

insert into credentials (email_hash, member_id, password_hash) values
  ('B93mAmto9wfnb-4xr8Rcepy9WqXdORCOF3jQ_ug4wNI', pg_temp.member('Carla'),
    '$2b$11$/Ob7HQcJqy1NIuM.V13Xu.OjkEmQv.jKg3oR4KZNan5lnmSULT4zi'),
  ('nxXLRCd65oYp5-54Lg512UcMU8GFbTioMrzHc_E3saY', pg_temp.member('Sam'), null);

insert into sessions (token_hash, member_id, carrier, created_at, last_used_at, expires_at) values
  ('PTd8_S2yzBfEG3IY04g8FiH9Rnaz7m1DuxspJQHKnUo', pg_temp.member('Sam'), 'token',
    '2026-03-01 17:00Z', '2026-03-09 17:00Z', '2026-04-08 17:00Z');

insert into codes (challenge_hash, email_hash, purpose, code_hash, tries, expires_at) values
  ('NI9XCOQkgzIaJ6bNWyqldhgWybvmxIriBKi3Trqp-ko', 'nxXLRCd65oYp5-54Lg512UcMU8GFbTioMrzHc_E3saY',
    'sign_in', 'ZlQtZg5H-J2iUTb350KxckanE_24rX_9hAnZbmsrJ2k', 1, '2026-03-10 17:09Z');

insert into rate_limits (key, points, expire) values
  ('accountChanges:0ryehsHn17DWcSt7j63owBaNXWNs1R4pkShPOcDYAn0', 1000, 4102444800000);

insert into places (id, name, type, chain_name, address, lat, lng, phone, order_url,
  menu_source_url, tax_basis_points, delivery_fee_cents, delivery_minimum_cents, osm_id, active)
values
  ('pizzeria', 'Café Piña', 'restaurant', 'Piña', '1 Maple Ave, Vienna, VA', 38.9, -77.26,
    '703-555-0100', 'https://example.com/order', 'https://example.com/menu', 900, 299, 1500,
    'node/1', true),
  ('market', 'Corner Market', 'grocery', null, '2 Main St, Fairfax, VA', 38.85, -77.3,
    null, null, null, null, null, null, null, true),
  ('closed', 'Shut Slice', 'restaurant', null, '3 Elden St, Herndon, VA', 38.97, -77.38,
    null, null, null, null, null, null, null, false);

insert into size_names (place_id, chain_name, name, diameter_in) values (null, 'Piña', 'Grande', 16);
insert into place_checks (place_id, checked_at) values ('closed', '2026-03-01 17:00Z');

insert into price_entries (place_id, item_name, category, size_label, price_cents, source_type,
  source_note, refreshed_at, deal, area_sq_in, slices_per_pizza, is_meal, retired_at, created_by)
values
  ('pizzeria', 'Cheese', 'whole_pizza', 'Grande', 1400, 'public_menu', 'Page 2',
    '2026-02-01 17:00Z', '{}', null, null, null, null, pg_temp.member('Carla')),
  ('pizzeria', 'Two for Tuesday', 'deal', '12"', 1800, 'chain_site', null, null,
    '{"bundleQuantity": 2, "code": "TWO", "only": "carryout", "weekdays": [2], "endsOn": "2026-12-31"}',
    226, 6, true, null, null),
  ('pizzeria', 'Anchovy', 'slice', '', 350, 'curator_entry', null,
    '2026-02-01 17:00Z', '{}', null, null, null, '2026-03-01 17:00Z', null);
update price_entries set price_cents = 1500, refreshed_at = '2026-03-01 17:00Z' where id = 1;

insert into imports (kind, file_name, file, state, options, report, created_by, created_at) values
  ('prices', 'shelf.csv', null, 'applied', '{"defaults": {}, "skipInvalid": false, "dryRun": false}',
    '{"headings": [{"text": "Item", "example": "Rising Crust"}], "mapping": ["item"],
      "counts": {"added": 1, "changed": 0, "unchanged": 0, "older": 0, "wrong": 1, "suspicious": 0},
      "problems": [{"row": 3, "column": "price", "cause": "Enter the price."}],
      "rows": [{"row": 2, "outcome": "added", "subject": "Rising Crust", "place": "Corner Market",
        "detail": "$6.49", "isSuspicious": false}],
      "isWritten": true}',
    pg_temp.member('Carla'), '2026-03-02 17:00Z'),
  ('places', 'draft.csv', 'name,type', 'draft', null, null, null, '2026-03-10 16:00Z');

select set_config('pizza.import_id', '1', true);
with added as (
  insert into price_entries (place_id, item_name, category, price_cents, source_type, refreshed_at, weight_oz)
  values ('market', 'Rising Crust', 'frozen', 649, 'store_shelf', '2026-03-02 17:00Z', 27.5)
  returning revision
)
insert into import_changes (import_id, revision) select 1, revision from added;

insert into ratings (id, place_id, author_id, quality, value, price_accuracy, fulfillment_score,
  fulfillment_method, amount_paid_cents, visit_date, comment, status)
values
  ('00000000-0000-4000-8000-0000000000a1', 'pizzeria', pg_temp.member('Carla'), 3, 4, 5, 4,
    'dine_in', 1600, '2026-02-10', '', 'visible'),
  ('00000000-0000-4000-8000-0000000000a2', 'pizzeria', pg_temp.member('Sam'), 5, 4, 3, 2,
    'pickup', 1650, '2026-02-11', 'Crisp 🍕', 'visible'),
  ('00000000-0000-4000-8000-0000000000a3', 'pizzeria', pg_temp.member('Noor'), 4, 4, 4, 3,
    'delivery', 2100, '2026-02-12', 'Late', 'visible'),
  ('00000000-0000-4000-8000-0000000000a4', 'pizzeria', pg_temp.member('Troy'), 1, 1, 1, 1,
    'pickup', 0, '2026-02-13', 'Buy my coins', 'hidden');

insert into blocks (blocker_id, blocked_id) values (pg_temp.member('Sam'), pg_temp.member('Troy'));

insert into moderation_log (action, curator_id, member_id, rating_id, place_id) values
  ('hide', pg_temp.member('Carla'), pg_temp.member('Troy'), '00000000-0000-4000-8000-0000000000a4', 'pizzeria'),
  ('suspend', pg_temp.member('Carla'), pg_temp.member('Troy'), null, null);

insert into reports (rating_id, reporter_id, reason, note, state, closed_by) values
  ('00000000-0000-4000-8000-0000000000a4', pg_temp.member('Sam'), 'spam', '', 'actioned', 1),
  ('00000000-0000-4000-8000-0000000000a3', pg_temp.member('Sam'), 'other', 'Wrong shop', 'open', null);

insert into pending_notices (rating_id, due_at) values
  ('00000000-0000-4000-8000-0000000000a3', '2026-03-10 17:05Z');

insert into price_checks (member_id, claim, place_id, price_entry_id, state, created_at) values
  (pg_temp.member('Sam'), '{"kind": "still_right", "priceId": 1, "seenCents": 1500}',
    'pizzeria', 1, 'counted', '2026-03-08 17:00Z'),
  (pg_temp.member('Noor'), '{"kind": "still_right", "priceId": 1, "seenCents": 1500}',
    'pizzeria', 1, 'counted', '2026-03-09 17:00Z'),
  (pg_temp.member('Noor'), '{"kind": "price_changed", "priceId": 2, "seenCents": 1800, "priceCents": 1900}',
    'pizzeria', 2, 'open', '2026-03-09 17:00Z');
