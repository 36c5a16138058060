.panel {
  --tone: var(--secondary-text);
  --tone-tint: var(--inset);
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px 16px;
  border-radius: 24px 24px 0 0;
  background: var(--card);
  box-shadow: 0 -4px 16px #00000021;
}

[data-status='stale'] .panel,
[data-status='waiting'] .panel {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

[data-status='connectionLost'] .panel {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}

.illustration {
  display: none;
  border: 6px solid var(--card);
  border-radius: 50%;
  box-shadow: 0 0 0 1px var(--hairline);
}

.summary {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 2px 8px;
}

#subtitle {
  grid-column: 1 / -1;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

#badge {
  padding: 5px 10px;
  border-radius: 999px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

#badge::before {
  content: '';
  display: inline-block;
  margin-right: 5px;
  border: 4px solid;
  border-radius: 50%;
}

[data-status='live'] #badge {
  background: var(--success);
  color: var(--card);
}

#notice {
  padding: 12px;
  border-radius: 12px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.875rem;
}

#position {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--inset);
}

#coordinates {
  display: block;
  font-size: clamp(0.875rem, 4.6vw, 1.125rem);
  font-weight: 600;
  user-select: all;
}

#coordinates-label,
#note {
  display: block;
  color: var(--secondary-text);
  font-size: 0.75rem;
}

#copy {
  flex-shrink: 0;
  padding: 0 16px;
  background: var(--primary);
  color: #fff;
  font-size: 0.875rem;
  font-weight: 600;
}

@media (min-width: 720px) {
  .panel {
    position: absolute;
    width: 392px;
    max-height: calc(100% - 64px);
    margin: 16px;
    padding: 20px;
    overflow-y: auto;
    border-radius: 24px;
    box-shadow: var(--floating-shadow);
  }
}

/* Without a position, the panel is a centered card. */
#map-area[hidden] + .panel {
  position: static;
  align-items: center;
  width: min(392px, 100% - 32px);
  max-height: none;
  margin: auto;
  padding: 32px 24px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  box-shadow: 0 6px 14px #c9a9611a;
  text-align: center;

  .illustration {
    display: block;
  }

  .summary {
    grid-template-columns: 1fr;
    justify-items: center;
    gap: 8px;
  }

  #badge {
    order: -1;
  }

  #notice {
    padding: 0;
    background: none;
    color: var(--secondary-text);
    font-size: 1rem;
  }
}
